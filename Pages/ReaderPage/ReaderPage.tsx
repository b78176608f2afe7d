import BlockCard from "../Components/BlockCard";
import Mushaf from "../Components/Mushaf/Mushaf";
import type { PageProps } from "../Components/routes";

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
