import DataControls from './DataControls';
import DeviceControls from './DeviceControls';

const ControlPanel = ({ preview }) => (
  <>
    <DataControls preview={preview} />
    <DeviceControls device={preview.device} />
  </>
);

export default ControlPanel;
