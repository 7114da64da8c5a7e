/** The code in a booklet's footer: exam and subject, form, perhaps the version, year and month. */
export const FORM_CODE = /\b([OME][A-Z]{3}-(?:[A-Z]\d-)?[\dA-Z]\d\d)(?:-([XY]))?(?:-(\d{4}))?\b/;
