import { useState } from "react";

import { useAppSelector } from "../../../Redux/hooks";
import { selectNextUnread } from "../../../Redux/selectors/quran";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import PageField, { parsePage } from "./PageField";
import type { OpenPage } from "./useLeafing";

interface PageJumpProps {
  onOpen: OpenPage;
}

const PageJump = ({ onOpen }: PageJumpProps) => {
  const { t } = useWording();
  const unread = useAppSelector(selectNextUnread);
  const [typed, setTyped] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const page = parsePage(typed);
  const submit = () => (page ? onOpen(page) : setWasSubmitted(true));

  return (
    <>
      <PageField
        autoFocus
        label={t("quran.pageNumber")}
        value={typed}
        isRefused={wasSubmitted && !page}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label={t("common.open")} onPress={submit} />
      {unread !== null && (
        <Button kind="plain" label={t("quran.nextUnread", { page: unread })} onPress={() => onOpen(unread)} />
      )}
    </>
  );
};

export default PageJump;

/*
Goes to a page by its number, or back to the khatma.
*/
