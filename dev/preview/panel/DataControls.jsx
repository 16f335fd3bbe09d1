import { createSampleFamily } from '../../sampleData/createSampleFamily';

const DataControls = ({ preview }) => {
  const switchAwayAndBack = () => {
    preview.system.setForeground(false);
    preview.system.setForeground(true);
  };

  return (
    <section>
      <h2>Simulated phone</h2>
      <button onClick={() => preview.seed(createSampleFamily())}>
        Load sample family
      </button>
      <button onClick={() => preview.seed({})}>Clear everything</button>
      <button onClick={() => preview.restart()}>Relaunch</button>
      <button onClick={switchAwayAndBack}>Leave the app and return</button>
      <label>
        Storage is full
        <input
          type="checkbox"
          onChange={event =>
            preview.database.setWritesFailing(event.target.checked)
          }
        />
      </label>
    </section>
  );
};

export default DataControls;
