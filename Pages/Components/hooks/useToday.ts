import { useAppSelector } from "../../../Redux/hooks";

export const useToday = () => useAppSelector(({ clock }) => clock.today);

/*
Today's date in the phone's zone.
*/
