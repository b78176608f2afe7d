import { dataErased, documentsOf, rootReducer } from "../state";
import { isDocumentName, schemaOf, type Documents } from "./format";
import { isFields, type Fields } from "./migrations/migration";

type Path = PropertyKey[];

/** How many records each damaged document lost. Zero if that is not known, as when its text was cut short. */
export type Losses = Record<string, number>;

export const initialDocuments = (): Documents => documentsOf(rootReducer(undefined, dataErased()));

const defaultsOf = (name: string): unknown => {
  const initial = initialDocuments()[name] ?? [];
  // Onboarding must not start again under a running block.
  return name === "settings" ? { ...initial, isOnboarded: true } : initial;
};

const valueAt = (value: unknown, path: Path): unknown =>
  path.reduce((each, key) => (typeof each === "object" && each ? (each as Fields)[String(key)] : undefined), value);

/** Gives each of these paths its default, or takes it out where there is none. Undefined takes out the value itself. */
const without = (value: unknown, paths: Path[], defaults: unknown): unknown => {
  if (paths.some((path) => !path.length)) return value === defaults ? undefined : defaults;
  const pathsByKey = new Map<string, Path[]>();
  for (const [key, ...rest] of paths) {
    if (!pathsByKey.get(String(key))?.push(rest)) pathsByKey.set(String(key), [rest]);
  }

  const children = new Map(Object.entries(value ?? {}));
  for (const [key, below] of pathsByKey) {
    const mended = without(children.get(key), below, isFields(defaults) ? defaults[key] : undefined);
    if (mended !== undefined) children.set(key, mended);
    // It is missing and has no default, so what holds it cannot stand.
    else if (!children.delete(key)) return without(value, [[]], defaults);
  }
  return Array.isArray(value) ? [...children.values()] : Object.fromEntries(children);
};

/** A record is an item of a list, or else a value of its own. */
const recordAt = (value: unknown, path: Path) => {
  const list = path.findIndex((_, depth) => Array.isArray(valueAt(value, path.slice(0, depth))));
  return (list < 0 ? path : path.slice(0, list + 1)).join();
};

/** The most of a value that its document's schema accepts, and how many records that cost. */
export const salvage = (name: string, stored: unknown): { value: unknown; lost: number } => {
  for (let value = stored, lost = 0; ;) {
    const { success, data, error } = schemaOf(name).safeParse(value);
    if (success) return { value: data, lost };
    const paths = error.issues.flatMap((issue) =>
      issue.code === "unrecognized_keys" ? issue.keys.map((key) => [...issue.path, key]) : [issue.path],
    );
    lost ||= new Set(paths.map((path) => recordAt(stored, path))).size;
    value = without(value, paths, defaultsOf(name));
    if (value === undefined) throw new Error(`The initial state of ${name} does not meet its schema`);
  }
};

/** Leaves out whatever is not one of today's documents. */
export const salvageAll = (stored: Documents) => {
  const [documents, losses]: [Documents, Losses] = [{}, {}];
  for (const name of Object.keys(stored).filter(isDocumentName)) {
    const { value, lost } = salvage(name, stored[name]);
    documents[name] = value;
    if (lost) losses[name] = lost;
  }
  return { documents, losses };
};

/*
Makes damage cost only the damaged record. It knows no subject: the schemas say what is wrong, and the initial states
give the defaults.
*/
