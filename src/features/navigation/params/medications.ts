export type MedicationsParamList = {
  DrugDetail: { medicationId: string };
  /** Without parameters the form adds a drug. */
  DrugForm: { medicationId: string } | undefined;
};
