export const EXPORT_COLUMNS = [
  'name',
  'date',
  'time',
  'height_cm',
  'source',
  'birth_date',
  'sex',
  'is_child',
  'color',
  'utc_offset_minutes',
  'raw_distance_cm',
  'device_id',
  'edited_at',
  'profile_id',
  'measurement_id',
];

// Text that a spreadsheet would run gets a leading apostrophe. Text that already
// looks escaped gets another, so removing one always restores the original.
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
