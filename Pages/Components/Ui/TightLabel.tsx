import Label, { type LabelProps } from "./Label";

const SIZES = { heading: { fontSize: 21, lineHeight: 37 }, other: { fontSize: 14, lineHeight: 22 } };

const TightLabel = ({ style, ...rest }: LabelProps) => (
  <Label maxFontSizeMultiplier={1.3} style={[SIZES[rest.kind === "heading" ? "heading" : "other"], style]} {...rest} />
);

export default TightLabel;

/*
Text whose room is fixed, as in the grid. Like headings and tabs, it grows only to 130%.
*/
