import { useState } from 'react';
import { LINK_FAILURE } from '../../../src/constants/deviceLink';
import { READING_SCRIPTS } from '../../standIns/readingSequences';

const convertToWords = identifier =>
  identifier.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);

const NumberControl = ({ label, defaultValue, onChange }) => (
  <label>
    {label}
    <input
      type="number"
      step="any"
      defaultValue={defaultValue}
      onChange={event => onChange(Number(event.target.value))}
    />
  </label>
);

const DeviceControls = ({ device }) => {
  const [scriptName, setScriptName] = useState(null);

  const queueScript = name => {
    device.script(READING_SCRIPTS[name]);
    setScriptName(name);
  };

  return (
    <>
      <section>
        <h2>Simulated sensor</h2>
        <NumberControl
          label="Person under it, cm (0: nobody)"
          defaultValue={119.8}
          onChange={heightCm => device.setPersonHeight(heightCm || null)}
        />
        <NumberControl
          label="Distance to the floor, cm"
          defaultValue={220}
          onChange={device.setMountHeight}
        />
        <NumberControl
          label="Charge, %"
          defaultValue={82}
          onChange={percent =>
            device.setBattery(Math.max(0, Math.min(100, Math.round(percent))))
          }
        />
        <label>
          Radio
          <select
            onChange={event => device.setFailure(event.target.value || null)}
          >
            <option value="">working</option>
            {Object.values(LINK_FAILURE)
              .filter(reason => reason !== LINK_FAILURE.DISCONNECTED)
              .map(reason => (
                <option key={reason} value={reason}>
                  {convertToWords(reason)}
                </option>
              ))}
          </select>
        </label>
        <button onClick={() => device.drop()}>Drop the link</button>
      </section>
      <section>
        <h2>Script for the next run</h2>
        {Object.keys(READING_SCRIPTS).map(name => (
          <button key={name} onClick={() => queueScript(name)}>
            {convertToWords(name)}
          </button>
        ))}
        <p>
          {scriptName
            ? `Last queued: ${convertToWords(scriptName)}. It plays once.`
            : 'Without one, a person steps in, settles and sways.'}
        </p>
      </section>
    </>
  );
};

export default DeviceControls;
