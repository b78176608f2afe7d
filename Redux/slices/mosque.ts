import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { NO_MOSQUE, type Mosque } from "../../Worship/mosque";

export const mosque = createSlice({
  name: "mosque",
  initialState: NO_MOSQUE,
  reducers: { mosqueSaved: (_, { payload }: PayloadAction<Mosque>) => payload },
});

export const { mosqueSaved } = mosque.actions;

/*
The iqama and Jumu'ah times of the user's mosque.
*/
