model DeletionRequest {
  id                  String    @id @default(uuid()) @db.Uuid
  centreId            String    @map("centre_id") @db.Uuid
  /// Null once the patient has been erased.
  patientId           String?   @unique @map("patient_id") @db.Uuid
  requestedAt         DateTime  @map("requested_at") @db.Timestamptz(3)
  openRedAlertCount   Int       @map("open_red_alert_count")
  openAmberAlertCount Int       @map("open_amber_alert_count")
  confirmedAt         DateTime? @map("confirmed_at") @db.Timestamptz(3)
  confirmedByName     String?   @map("confirmed_by_name")

  @@map("deletion_requests")
}
