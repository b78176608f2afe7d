import Label, { type LabelProps } from "./Label";

const Hint = (props: LabelProps) => <Label kind="small" tone="soft" {...props} />;

export default Hint;

/*
A quiet line that explains what is beside it.
*/
