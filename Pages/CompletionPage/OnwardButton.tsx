import { useAppSelector } from "../../Redux/hooks";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { useWording } from "../Components/hooks/appContext";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";

interface OnwardButtonProps {
  kind?: "quiet";
  onDone: () => void;
}

const OnwardButton = ({ kind, onDone }: OnwardButtonProps) => {
  const { navigate } = useRoutes();
  const { t } = useWording();
  const blockKey = useAppSelector((state) => selectActiveBlocks(state)[0]?.key);
  return (
    <Button
      kind={kind}
      label={t(blockKey ? "common.continue" : "common.done")}
      onPress={blockKey ? () => navigate("Completion", { blockKey }) : onDone}
    />
  );
};

export default OnwardButton;

/*
After a block: on to the next that is running, or Done.
*/
