model SymptomReport {
  id               String    @id @db.Uuid
  patientId        String    @map("patient_id") @db.Uuid
  version          Int
  category         String
  protocolVersion  Int       @map("protocol_version")
  grade            Int
  action           String
  snapshot         Json
  note             String
  attachmentIds    String[]  @map("attachment_ids") @db.Uuid
  createdAt        DateTime  @map("created_at") @db.Timestamptz(3)
  receivedAt       DateTime  @map("received_at") @db.Timestamptz(3)
  isTimeUncertain  Boolean   @map("is_time_uncertain")
  reviewedAt       DateTime? @map("reviewed_at") @db.Timestamptz(3)
  reviewedByName   String?   @map("reviewed_by_name")
  closedAt         DateTime? @map("closed_at") @db.Timestamptz(3)
  closedByName     String?   @map("closed_by_name")
  teamNote         String?   @map("team_note")
  stopRuleDecision String?   @map("stop_rule_decision")
  retractedAt      DateTime? @map("retracted_at") @db.Timestamptz(3)

  @@map("symptom_reports")
}
