import { useEffect, useState } from "react";
import { View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { RESERVE_DAYS } from "../../Redux/selectors/plan";
import { repairBlocking } from "../../Redux/thunks/blocks";
import { noted } from "../../Redux/thunks/errors";
import type { ScreenTimeReport } from "../../Services/screenTime";
import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import AccessNotice from "../Components/Notices/AccessNotice";
import SyncNotice from "../Components/Notices/SyncNotice";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Hint from "../Components/Ui/Hint";
import Problem from "../Components/Ui/Problem";
import Row from "../Components/Ui/Row";
import BlockList from "./BlockList";
import { copyReport } from "./copyReport";

const BlockingStatusPage = ({ navigation }: PageProps<"BlockingStatus">) => {
  const dispatch = useAppDispatch();
  const { t, moment } = useWording();
  const { screenTime } = useServices();
  const authStatus = useAppSelector(({ access }) => access.authStatus);
  const sync = useAppSelector((state) => state.sync);
  // Undefined until iOS answers, and null if it does not.
  const [report, setReport] = useState<ScreenTimeReport | null>();
  const [repair, attempt] = useAttempt();

  useEffect(() => {
    dispatch(noted("getReport", withTimeout(5 * SECOND, screenTime.getReport()))).then(setReport, () =>
      setReport(null),
    );
  }, [dispatch, screenTime, sync]);

  const footer = (
    <>
      <Button
        icon="wrench-outline"
        label={t("status.repair")}
        busy={repair === "busy"}
        onPress={() => attempt(() => dispatch(repairBlocking()))}
      />
      <Button kind="quiet" icon="content-copy" label={t("status.copy")} onPress={() => dispatch(copyReport(report))} />
    </>
  );

  return (
    <Page title={t("status.title")} onBack={navigation.goBack} footer={footer}>
      <AccessNotice />
      <SyncNotice />
      <Problem text={(report === null || repair === "failed") && t("status.noAnswer")} />
      <View>
        <Row
          star="shield-moon-outline"
          filled={authStatus === "approved"}
          title={t("status.access")}
          detail={t(`status.${authStatus}`)}
        />
        {!!report?.scheduledIds.length && (
          <Row
            star="calendar-clock-outline"
            title={t("status.covered")}
            detail={t(report.coveredUntil ? "status.coveredHint" : "status.coveredWhole", {
              days: RESERVE_DAYS,
              moment: moment(report.coveredUntil ?? 0),
            })}
          />
        )}
      </View>
      {report === undefined && <Hint centered>{t("common.loading")}</Hint>}
      {report && <BlockList title={t("status.shielding")} ids={report.shieldingIds} />}
      {report && <BlockList title={t("status.registered")} ids={report.scheduledIds} />}
      <Hint>{t("status.repairHint")}</Hint>
    </Page>
  );
};

export default BlockingStatusPage;

/*
What iOS itself says it holds, read again after every hand-over.
*/
