model Medication {
  patientId        String    @map("patient_id") @db.Uuid
  id               String    @db.Uuid
  version          Int
  origin           String
  drugId           String?   @map("drug_id")
  name             String
  strength         String
  form             String
  regimen          Json
  doseTimes        Json      @map("dose_times")
  startDate        DateTime  @map("start_date") @db.Date
  endDate          DateTime? @map("end_date") @db.Date
  firstDoseTime    String?   @map("first_dose_time")
  firstCycleNumber Int       @map("first_cycle_number")
  notes            String
  status           String
  revision         Int
  prescriberName   String?   @map("prescriber_name")
  createdAt        DateTime  @map("created_at") @db.Timestamptz
  stoppedAt        DateTime? @map("stopped_at") @db.Timestamptz
  retractedAt      DateTime? @map("retracted_at") @db.Timestamptz
  extendAt         DateTime? @map("extend_at") @db.Timestamptz
  zoneDataVersion  String?   @map("zone_data_version")

  @@id([patientId, id])
  @@map("medications")
}

model MedicationChange {
  patientId      String    @map("patient_id") @db.Uuid
  id             String    @db.Uuid
  version        Int
  medicationId   String    @map("medication_id") @db.Uuid
  type           String
  reason         String
  authorName     String    @map("author_name")
  before         Json
  after          Json
  createdAt      DateTime  @map("created_at") @db.Timestamptz
  acknowledgedAt DateTime? @map("acknowledged_at") @db.Timestamptz

  @@id([patientId, id])
  @@map("medication_changes")
}

model Assignment {
  patientId       String    @map("patient_id") @db.Uuid
  id              String    @db.Uuid
  kind            String
  refId           String    @map("ref_id")
  title           String
  recurrence      Json
  timesOfDay      String[]  @map("times_of_day")
  startDate       DateTime  @map("start_date") @db.Date
  endDate         DateTime? @map("end_date") @db.Date
  notes           String
  createdAt       DateTime  @map("created_at") @db.Timestamptz
  stoppedAt       DateTime? @map("stopped_at") @db.Timestamptz
  extendAt        DateTime? @map("extend_at") @db.Timestamptz
  zoneDataVersion String?   @map("zone_data_version")

  @@id([patientId, id])
  @@map("assignments")
}

model Task {
  patientId       String    @map("patient_id") @db.Uuid
  id              String    @db.Uuid
  version         Int
  kind            String
  origin          String
  refId           String?   @map("ref_id")
  assignmentId    String?   @map("assignment_id") @db.Uuid
  title           String
  localDate       DateTime  @map("local_date") @db.Date
  localTime       String    @map("local_time")
  dueAt           DateTime  @map("due_at") @db.Timestamptz
  status          String
  cancelReason    String?   @map("cancel_reason")
  doneAt          DateTime? @map("done_at") @db.Timestamptz
  receivedAt      DateTime? @map("received_at") @db.Timestamptz
  isTimeUncertain Boolean   @map("is_time_uncertain")
  dose            Json?
  doseIndex       Int?      @map("dose_index")
  isAsNeeded      Boolean   @map("is_as_needed")
  skipReason      String?   @map("skip_reason")
  postponeCount   Int       @map("postpone_count")
  remindAt        DateTime? @map("remind_at") @db.Timestamptz
  location        String
  notes           String
  history         Json

  @@id([patientId, id])
  @@map("tasks")
}
