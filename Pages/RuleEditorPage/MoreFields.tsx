import { useState } from "react";

import { LIMITS } from "../../Blocking/kinds/kind";
import type { Rule } from "../../Blocking/kinds/kinds";
import { hasLongName } from "../../Blocking/problems";
import { RETURN_APPS, type ReturnApp } from "../../Blocking/returnApps";
import Dropdown from "../Components/Forms/Dropdown";
import Field from "../Components/Forms/Field";
import NumberField from "../Components/Forms/NumberField";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Section from "../Components/Ui/Section";
import type { DraftProps } from "./useDraft";

const FIRST_JUMUAH_LEAD = 45;

const MoreFields = ({ rule, change }: DraftProps<Rule>) => {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(
    !!rule.name || !!rule.returnApp || (rule.type === "prayer" && rule.jumuahLeadMinutes !== null),
  );
  if (!isOpen)
    return <Button kind="quiet" icon="chevron-down" label={t("editor.more")} onPress={() => setIsOpen(true)} />;

  return (
    <Section title={t("editor.more")}>
      <Field
        label={t("editor.name")}
        value={rule.name}
        onChangeText={(name) => change({ name })}
        problem={hasLongName(rule) && t("editor.longName", { limit: LIMITS.name })}
      />
      {rule.type === "prayer" && (rule.prayers.includes("dhuhr") || rule.jumuahLeadMinutes !== null) && (
        <ToggleRow
          label={t("editor.jumuah")}
          value={rule.jumuahLeadMinutes !== null}
          onChange={(hasOwn) => change({ jumuahLeadMinutes: hasOwn ? FIRST_JUMUAH_LEAD : null })}
        />
      )}
      {rule.type === "prayer" && rule.jumuahLeadMinutes !== null && (
        <NumberField
          label={t("editor.jumuahLead")}
          value={rule.jumuahLeadMinutes}
          min={0}
          max={LIMITS.leadMinutes}
          onChange={(jumuahLeadMinutes) => change({ jumuahLeadMinutes })}
        />
      )}
      <Dropdown<ReturnApp | "none">
        label={t("editor.returnApp")}
        options={[
          { value: "none", label: t("editor.noReturnApp") },
          ...RETURN_APPS.map((value) => ({ value, label: t(`apps.${value}`) })),
        ]}
        value={rule.returnApp ?? "none"}
        onChange={(app) => change({ returnApp: app === "none" ? null : app })}
      />
    </Section>
  );
};

export default MoreFields;

/*
The options that few rules need, one tap away.
*/
