import { useServices } from "./appContext";

export const useOwnMirroring = () => {
  const { isRtl, mirrorsControls } = useServices().layout;
  return isRtl && !mirrorsControls;
};

/*
True where the layout runs right to left and the platform leaves the mirroring of controls to us.
*/
