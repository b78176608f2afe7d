import { useState } from "react";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { choosePlace, type ChosenPlace } from "../../../Redux/thunks/place";
import { findPlace } from "../../../Redux/thunks/travel";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";
import { useIsMounted } from "../hooks/useIsMounted";
import Button from "../Ui/Button";
import Problem from "../Ui/Problem";
import CitySearch from "./CitySearch";
import PlaceFields from "./PlaceFields";

interface PlaceChooserProps {
  onChosen: () => void;
}

const PlaceChooser = ({ onChosen }: PlaceChooserProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const saved = useAppSelector(({ settings }) => settings.place);
  const [isTyping, setIsTyping] = useState(!!saved);
  const [status, attempt] = useAttempt();
  const [choice, attemptChoice] = useAttempt();
  const isMounted = useIsMounted();

  const choose = (place: ChosenPlace) =>
    attemptChoice(async () => {
      await dispatch(choosePlace(place));
      if (isMounted()) onChosen();
    });
  const locate = async () => {
    const place = await dispatch(findPlace());
    if (place && isMounted()) await choose(place);
  };

  return (
    <>
      <Button
        kind={isTyping ? "plain" : "main"}
        icon="crosshairs-gps"
        label={t("place.useMine")}
        busy={status === "busy"}
        onPress={() => attempt(locate)}
      />
      <Problem
        text={
          choice === "failed"
            ? t("place.listFailed")
            : (status === "done" && choice === "idle" && t("place.denied")) || (status === "failed" && t("place.noFix"))
        }
      />
      <CitySearch onChosen={choose} />
      {isTyping ? (
        <PlaceFields initial={saved} onChosen={choose} />
      ) : (
        <Button kind="quiet" label={t("place.manual")} onPress={() => setIsTyping(true)} />
      )}
    </>
  );
};

export default PlaceChooser;

/*
Sets the place from a location fix, a city's name or typed coordinates.
*/
