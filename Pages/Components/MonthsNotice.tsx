import Button from "./Button";
import Hint from "./Hint";
import { useWording } from "./hooks";
import Notice from "./Notice";
import type { Months } from "./useMonths";

interface MonthsNoticeProps extends Months {
  /** Says what could not be read. */
  failure: string;
}

const MonthsNotice = ({ status, retry, failure }: MonthsNoticeProps) => {
  const { t } = useWording();
  if (status === "ready") return null;
  return status === "loading" ? (
    <Hint role="status" centered>
      {t("common.loading")}
    </Hint>
  ) : (
    <Notice icon="alert-circle-outline" title={failure}>
      <Button compact label={t("common.retry")} onPress={retry} />
    </Notice>
  );
};

export default MonthsNotice;

/*
Stands in for history that is still loading or could not be read.
*/
