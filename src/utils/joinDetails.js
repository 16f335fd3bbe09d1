/** Joins the non-empty parts of a caption: "6 y 8 m · Today". */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
