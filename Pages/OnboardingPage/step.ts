import type { PageHeaderProps } from "../Components/PageHeader";

export interface StepProps {
  frame: PageHeaderProps;
  onDone: () => void;
}

/*
What each step of onboarding is given.
*/
