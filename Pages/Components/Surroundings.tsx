import { useMemo, type ReactNode } from "react";

import { useAppSelector } from "../../Redux/hooks";
import { selectWording } from "../../Redux/selectors/wording";
import type { Services } from "../../Services/services";
import { PALETTES } from "../../Theme";
import { SurroundingsContext } from "./hooks";

interface SurroundingsProps {
  services: Services;
  children: ReactNode;
}

const Surroundings = ({ services, children }: SurroundingsProps) => {
  const palette = useAppSelector(({ settings }) => PALETTES[settings.color]);
  const wording = useAppSelector(selectWording);
  const value = useMemo(() => ({ services, palette, wording }), [services, palette, wording]);
  return <SurroundingsContext value={value}>{children}</SurroundingsContext>;
};

export default Surroundings;

/*
Provides the services, colours and words once, so that no label subscribes to the store.
*/
