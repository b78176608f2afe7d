import { useDispatch, useSelector } from "react-redux";

import type { RootState } from "./state";
import type { AppDispatch } from "./thunks/thunk";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/*
Redux's hooks with our types.
*/
