import { createContext } from "react";

export const InFrontContext = createContext(true);

/*
False on a screen that another one covers.
*/
