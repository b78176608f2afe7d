import Dialog from "./Dialog";
import Question, { type QuestionProps } from "./Question";

interface ConfirmProps extends QuestionProps {
  title: string;
}

const Confirm = ({ title, ...question }: ConfirmProps) => (
  <Dialog title={title} onClose={question.onCancel}>
    <Question {...question} />
  </Dialog>
);

export default Confirm;

/*
Asks before something that is hard to take back.
*/
