import { CommonActions } from "@react-navigation/native";

import { useRoutes, type Routes } from "../Components/Shell/routes";
import Icon from "../Components/Ui/Icon";
import Row, { type RowProps } from "../Components/Ui/Row";

interface SettingLinkProps extends RowProps {
  /** A screen that takes no parameters. */
  to: { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];
}

const onward = <Icon name="chevron-right" tone="soft" />;

const SettingLink = ({ to, ...row }: SettingLinkProps) => {
  const navigation = useRoutes();
  return <Row {...row} end={onward} onPress={() => navigation.dispatch(CommonActions.navigate(to))} />;
};

export default SettingLink;

/*
A row of Settings that leads a level down.
*/
