export const drugContentDefinitions = {};
