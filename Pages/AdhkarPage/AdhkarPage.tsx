import { useState } from "react";

import { ADHKAR_SETS, type AdhkarSet } from "../../Content/Adhkar/adhkar";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectAdhkarRenewal, selectUsualSet } from "../../Redux/selectors/adhkar";
import { adhkarSetPreferred } from "../../Redux/slices/adhkar";
import AdhkarReading from "../Components/Adhkar/AdhkarReading";
import { useWording } from "../Components/hooks/appContext";
import type { PageProps } from "../Components/Shell/routes";
import Hint from "../Components/Ui/Hint";
import PillTabs from "../Components/Ui/PillTabs";

const AdhkarPage = ({ navigation, route }: PageProps<"Adhkar">) => {
  const { period } = route.params;
  const dispatch = useAppDispatch();
  const { t, time } = useWording();
  const renewal = useAppSelector((state) => selectAdhkarRenewal(state, period));
  const [shown, setShown] = useState(useAppSelector((state) => selectUsualSet(state, period)));

  const choose = (set: AdhkarSet) => {
    setShown(set);
    dispatch(adhkarSetPreferred({ period, set }));
  };
  const sets = ADHKAR_SETS.map((value) => ({ value, label: t(`summary.${value}`) }));

  return (
    <AdhkarReading
      period={period}
      set={shown}
      title={t(`worship.${period}Adhkar`)}
      onBack={() => navigation.goBack()}
      tabs={<PillTabs options={sets} value={shown} onChange={choose} />}
      note={renewal !== null && <Hint centered>{t("adhkar.renewal", { time: time(renewal) })}</Hint>}
    />
  );
};

export default AdhkarPage;

/*
The morning or evening adhkar, short or full, with or without a rule. Before their time, it says when that begins.
*/
