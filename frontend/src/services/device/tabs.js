// A phone runs one copy of the app, so nothing else shares its storage.
export const exclusively = (name, work) => work();
export const watchOtherTabs = () => () => {};
