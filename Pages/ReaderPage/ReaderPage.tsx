import Mushaf from "../Components/Mushaf/Mushaf";
import BlockCard from "../Components/Rules/BlockCard";
import type { PageProps } from "../Components/Shell/routes";

const ReaderPage = ({ navigation, route }: PageProps<"Reader">) => (
  <Mushaf
    status={<BlockCard timedOnly />}
    key={route.params.page}
    opensAt={route.params.page}
    onBack={() => navigation.goBack()}
  />
);

export default ReaderPage;

/*
The mushaf, outside any block.
*/
