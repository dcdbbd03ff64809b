/** What every sealed fixture was made with. */
export const FIXTURE_CODE = 'FXTRCDE2';
export const FIXTURE_VERSION = 7;
