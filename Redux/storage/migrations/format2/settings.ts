import { withFields, type Migration } from "../migration";

export const migrateSettings: Migration = ({ settings, ...others }) => ({
  ...others,
  settings: withFields(settings, (fields) => ({ ...fields, hasFirstDefaults: !!fields.place })),
});

/*
Settings, from format 1 to 2. Moving to today's default method needs the cities, so reviewFirstDefaults does that.
*/
