import { useState, type ReactNode } from "react";

import { ADHKAR, type AdhkarItem, type AdhkarSet, type Period } from "../../../Content/Adhkar/adhkar";
import { useAppSelector } from "../../../Redux/hooks";
import { selectAdhkarCounts } from "../../../Redux/selectors/adhkar";
import { nextToRead } from "../../../Worship/adhkar";
import { useKeepAwake } from "../hooks/useKeepAwake";
import Page from "../Shell/Page";
import CountBar from "./CountBar";
import ItemList from "./ItemList";
import SetProgress from "./SetProgress";

interface AdhkarReadingProps {
  period: Period;
  set: AdhkarSet;
  title: string;
  onBack: () => void;
  /** Under the progress. */
  header?: ReactNode;
  tabs?: ReactNode;
  /** Above the open item. */
  note?: ReactNode;
  /** Under the count target. */
  footer?: ReactNode;
}

const AdhkarReading = ({ period, set, title, onBack, header, tabs, note, footer }: AdhkarReadingProps) => {
  useKeepAwake();
  const items = ADHKAR[period][set];
  const next = useAppSelector((state) => nextToRead(items, selectAdhkarCounts(state, period)));
  const [chosen, setChosen] = useState<AdhkarItem>();
  const open = chosen && items.includes(chosen) ? chosen : next;

  return (
    <Page
      ownScroll
      title={title}
      onBack={onBack}
      tabs={tabs}
      header={
        <>
          <SetProgress period={period} set={set} />
          {header}
        </>
      }
      footer={
        <>
          <CountBar period={period} set={set} item={open} onOpen={setChosen} onDone={onBack} />
          {footer}
        </>
      }
    >
      <ItemList key={set} items={items} open={open} isForBeginner={set === "starter"} note={note} onOpen={setChosen} />
    </Page>
  );
};

export default AdhkarReading;

/*
Reading one set, from Home or to end a block. The open item follows the counts unless the user has picked another.
*/
