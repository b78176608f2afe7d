import MatchMosque from "../Components/Place/MatchMosque";
import type { PageProps } from "../Components/Shell/routes";

const MatchMosquePage = ({ navigation }: PageProps<"MatchMosque">) => <MatchMosque onClose={navigation.goBack} />;

export default MatchMosquePage;

/*
Matching a mosque, from Home or Settings. Onboarding shows the same screen without the navigator.
*/
