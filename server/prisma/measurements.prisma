model Measurement {
  patientId        String    @map("patient_id") @db.Uuid
  id               String    @db.Uuid
  version          Int
  type             String
  value1           Float
  value2           Float?
  unit             String
  takenAt          DateTime  @map("taken_at") @db.Timestamptz
  receivedAt       DateTime  @map("received_at") @db.Timestamptz
  isTimeUncertain  Boolean   @default(false) @map("is_time_uncertain")
  source           String
  isPulseIrregular Boolean   @default(false) @map("is_pulse_irregular")
  finding          String?
  isUnwell         Boolean?  @map("is_unwell")
  retractedAt      DateTime? @map("retracted_at") @db.Timestamptz

  @@id([patientId, id])
  @@map("measurements")
}
