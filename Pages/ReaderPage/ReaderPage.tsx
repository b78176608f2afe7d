import { worshipTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectBlockingBlock } from "../../Redux/selectors/blocks";
import { useWording } from "../Components/hooks/appContext";
import Mushaf from "../Components/Mushaf/Mushaf";
import Strip from "../Components/Mushaf/Strip";
import type { PageProps } from "../Components/Shell/routes";

const ReaderPage = ({ navigation, route }: PageProps<"Reader">) => {
  const wording = useWording();
  const { t } = wording;
  const block = useAppSelector(selectBlockingBlock);

  const notice = block && (
    <Strip
      text={t("home.blockedFor", { worship: worshipTitle(block, wording) })}
      action={{ label: t("common.open"), onPress: () => navigation.navigate("Completion", { blockKey: block.key }) }}
    />
  );

  return (
    <Mushaf
      key={JSON.stringify(route.params)}
      opening={route.params}
      block={block}
      notice={notice}
      onBack={() => navigation.goBack()}
    />
  );
};

export default ReaderPage;

/*
The mushaf, opened outside any block. One that starts meanwhile leaves the page where it is.
*/
