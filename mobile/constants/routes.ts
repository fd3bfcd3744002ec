import type { LocationRequest, PhotoStep } from "@onceover/core";
import type { StackScreenProps } from "@react-navigation/stack";

export type Routes = {
  SignIn: undefined;
  Code: { email: string };
  Name: undefined;
  Welcome: undefined;
  Join: undefined;
  LocationRequest: { rejected?: LocationRequest };

  Home: undefined;
  Scanner: undefined;
  Capture: { draftId: string };
  SinglePhoto: {
    draftId: string;
    step: PhotoStep;
    replacesId?: string;
    damageId?: string;
    prompt?: string;
  };
  Readings: { draftId: string };
  Review: { draftId: string };
  DamageMarker: { draftId: string; pictureId: string; pinId?: string };
  Extras: { draftId: string };
  Finished: { inspectionId: string };

  History: undefined;
  VehicleHistory: { mva: string };
  InspectionDetail: { inspectionId: string };
  Uploads: undefined;

  Profile: undefined;
  Team: undefined;
  StoreDetails: undefined;

  CompanyProfile: undefined;
  OperatorReview: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
