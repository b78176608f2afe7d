import type { Rule } from "../../../Blocking/kinds/kinds";
import { useAppSelector } from "../../../Redux/hooks";
import { selectWouldBlockNow } from "../../../Redux/selectors/ruleStatus";
import { useServices } from "../hooks/appContext";
import Hint from "../Ui/Hint";

interface ImmediateBlockHintProps {
  rule: Rule;
  text: string;
}

const ImmediateBlockHint = ({ rule, text }: ImmediateBlockHintProps) => {
  const { clock } = useServices();
  return (
    useAppSelector((state) => selectWouldBlockNow(state, rule, clock.now())) && (
      <Hint tone="accent" centered>
        {text}
      </Hint>
    )
  );
};

export default ImmediateBlockHint;

/*
Warns, before a rule is saved, that it will block at once.
*/
