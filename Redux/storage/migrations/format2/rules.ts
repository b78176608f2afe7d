import { withEach, withFields, type Migration } from "../migration";

export const migrateRules: Migration = ({ access, rules, ...others }) => ({
  ...others,
  access: withFields(access, ({ grant, ...rest }) => ({ ...rest, revocations: grant })),
  rules: withFields(rules, ({ list, ...rest }) => ({
    ...rest,
    list: withEach(list, ({ pickedUnderGrant, ...rule }) => ({ ...rule, revocationsAtPick: pickedUnderGrant })),
  })),
});

/*
Rules and access, from format 1 to 2.
*/
