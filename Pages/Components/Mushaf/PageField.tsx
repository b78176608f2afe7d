import { PAGE_COUNT } from "../../../Content/Quran/pages";
import { parseWhole } from "../../../Language/numbers";
import Field from "../Forms/Field";
import type { InputProps } from "../Forms/Input";
import { useWording } from "../hooks/appContext";

export const parsePage = (text: string) => parseWhole(text, 1, PAGE_COUNT);

const PageField = ({ isRefused, ...rest }: InputProps) => {
  const { t } = useWording();
  return (
    <Field
      keyboardType="number-pad"
      problem={isRefused && t("common.wholeNumber", { min: 1, max: PAGE_COUNT })}
      {...rest}
    />
  );
};

export default PageField;

/*
A page number, typed in any digits.
*/
