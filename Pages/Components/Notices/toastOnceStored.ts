import { confirmStored } from "../../../Redux/thunks/data";
import type { AppThunk } from "../../../Redux/thunks/thunk";
import { showToast } from "../Ui/Toasts";

/** Dispatch it straight after the change that it announces. */
export const toastOnceStored =
  (message: Parameters<typeof showToast>[0]): AppThunk<Promise<void>> =>
  async (dispatch) => {
    if (await dispatch(confirmStored())) showToast(message);
  };

/*
Announces a change only once it is stored, so that a failed write shows only its failure.
*/
