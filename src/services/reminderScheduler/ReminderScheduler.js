/**
 * @typedef {object} WeeklyNotification
 * @property {string} id
 * @property {number} weekday 0 is Sunday.
 * @property {string} time HH:MM in local time.
 * @property {string | null} profileId
 * @property {string} title
 * @property {string} body
 */

/**
 * @typedef {object} ReminderScheduler
 * @property {() => Promise<'granted' | 'denied'>} getPermission
 *   "denied" includes "never requested", which Android does not tell apart.
 * @property {() => Promise<void>} requestPermission Prompts if the system allows.
 * @property {(notification: WeeklyNotification, channelName: string) => Promise<'scheduled' | 'denied'>} scheduleWeekly
 *   Replaces any notification with the same id.
 * @property {() => Promise<Array<WeeklyNotification & {hasDrifted: boolean}>>} listScheduled
 *   `hasDrifted` means that it would no longer fire at its local time.
 * @property {(id: string) => Promise<void>} cancel Also dismisses it if shown.
 * @property {(listener: (profileId: string | null) => void) => () => void} onPress
 *   A press that came before the subscription is delivered on subscribing.
 */
