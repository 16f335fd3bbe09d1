import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const ReminderControls = ({ preview: { reminders, system } }) => {
  const [scheduled, setScheduled] = useState(reminders.scheduled);

  useEffect(() => {
    const interval = setInterval(
      () => setScheduled(reminders.scheduled()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [reminders]);

  // A permission changes in system settings, so the app then regains focus.
  const handlePermissionChange = event => {
    reminders.setPermission(event.target.value);
    system.setForeground(true);
  };

  return (
    <section>
      <h2>Simulated notifications</h2>
      <label>
        Permission
        <select onChange={handlePermissionChange}>
          <option>granted</option>
          <option>denied</option>
        </select>
      </label>
      <label>
        Scheduling fails
        <input
          type="checkbox"
          onChange={event =>
            reminders.failAfter(event.target.checked ? 0 : Infinity)
          }
        />
      </label>
      <p>{`${scheduled.length} scheduled. Click one to tap it.`}</p>
      {scheduled.map(({ id, weekday, time, title }) => (
        <button key={id} onClick={() => reminders.tap(id)}>
          {`${WEEKDAY_NAMES[weekday]} ${time}: ${title}`}
        </button>
      ))}
    </section>
  );
};

export default ReminderControls;
