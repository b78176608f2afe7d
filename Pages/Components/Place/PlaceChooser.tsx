import { useState } from "react";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import type { SavedPlace } from "../../../Redux/slices/settings";
import { choosePlace, findPlace } from "../../../Redux/thunks/place";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";
import { useIsMounted } from "../hooks/useIsMounted";
import Button from "../Ui/Button";
import Problem from "../Ui/Problem";
import CitySearch from "./CitySearch";
import PlaceFields from "./PlaceFields";

interface PlaceChooserProps {
  onChosen: (place: SavedPlace) => void;
}

const PlaceChooser = ({ onChosen }: PlaceChooserProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const saved = useAppSelector(({ settings }) => settings.place);
  const [draft, setDraft] = useState({ place: saved, version: saved ? 1 : 0 });
  const [status, attempt] = useAttempt();
  const isMounted = useIsMounted();

  const edit = (place: SavedPlace | null) => setDraft({ place, version: draft.version + 1 });
  const choose = (place: SavedPlace) => {
    dispatch(choosePlace(place));
    onChosen(place);
  };
  const locate = async () => {
    const place = await dispatch(findPlace());
    if (place && isMounted()) choose(place);
  };

  return (
    <>
      <Button
        kind={draft.version ? "plain" : "main"}
        icon="crosshairs-gps"
        label={t("place.useMine")}
        busy={status === "busy"}
        onPress={() => attempt(locate)}
      />
      <Problem text={(status === "done" && t("place.denied")) || (status === "failed" && t("place.noFix"))} />
      <CitySearch onChosen={edit} />
      {draft.version ? (
        <PlaceFields key={draft.version} initial={draft.place} onChosen={choose} />
      ) : (
        <Button kind="quiet" label={t("place.manual")} onPress={() => edit(null)} />
      )}
    </>
  );
};

export default PlaceChooser;

/*
Sets the place from a location fix, a city's name or typed coordinates.
*/
