import DataControls from './DataControls';
import DeviceControls from './DeviceControls';
import ReminderControls from './ReminderControls';

const ControlPanel = ({ preview }) => (
  <>
    <DataControls preview={preview} />
    <DeviceControls device={preview.device} />
    <ReminderControls preview={preview} />
  </>
);

export default ControlPanel;
