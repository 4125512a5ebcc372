model QuestionnaireResponse {
  patientId            String    @map("patient_id") @db.Uuid
  id                   String    @db.Uuid
  version              Int
  questionnaireKey     String    @map("questionnaire_key")
  questionnaireVersion Int       @map("questionnaire_version")
  title                Json
  answers              Json
  score                Float?
  maxScore             Float     @map("max_score")
  bandLabel            Json?     @map("band_label")
  advice               Json?
  alertLevel           String?   @map("alert_level")
  symptomKeys          String[]  @map("symptom_keys")
  completedAt          DateTime  @map("completed_at") @db.Timestamptz
  receivedAt           DateTime  @map("received_at") @db.Timestamptz
  isTimeUncertain      Boolean   @map("is_time_uncertain")
  retractedAt          DateTime? @map("retracted_at") @db.Timestamptz

  @@id([patientId, id])
  @@map("questionnaire_responses")
}
