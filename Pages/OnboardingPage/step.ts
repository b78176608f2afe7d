import type { PageHeaderProps } from "../Components/Shell/PageHeader";

export interface StepProps {
  frame: PageHeaderProps;
  onDone: () => void;
}

/*
What each step of onboarding is given.
*/
