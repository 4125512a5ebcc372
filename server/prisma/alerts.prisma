enum AlertLevel {
  amber
  red

  @@map("alert_level")
}

enum AlertStatus {
  open
  closed

  @@map("alert_status")
}

model Alert {
  id          String      @id @default(uuid()) @db.Uuid
  patientId   String      @map("patient_id") @db.Uuid
  sourceType  String      @map("source_type")
  /// The source of the most severe occurrence, which also gives `title` and `detail`.
  sourceId    String      @map("source_id") @db.Uuid
  level       AlertLevel
  status      AlertStatus @default(open)
  cause       String
  severity    Float
  title       Json
  detail      Json?
  raisedAt    DateTime    @map("raised_at") @db.Timestamptz(3)
  dueAt       DateTime    @map("due_at") @db.Timestamptz(3)
  assigneeId  String?     @map("assignee_id") @db.Uuid
  closedAt    DateTime?   @map("closed_at") @db.Timestamptz(3)
  closedById  String?     @map("closed_by_id") @db.Uuid
  outcome     String?
  closingNote String?     @map("closing_note")

  patient     Patient           @relation(fields: [patientId], references: [id])
  assignee    Professional?     @relation("assignee", fields: [assigneeId], references: [id])
  closedBy    Professional?     @relation("closedBy", fields: [closedById], references: [id])
  occurrences AlertOccurrence[]

  @@map("alerts")
}

/// One record that raised or joined an alert. The phone receives it as an `alertReceipt`.
model AlertOccurrence {
  id          String     @id @default(uuid()) @db.Uuid
  alertId     String     @map("alert_id") @db.Uuid
  patientId   String     @map("patient_id") @db.Uuid
  version     Int
  sourceId    String     @map("source_id") @db.Uuid
  cause       String
  level       AlertLevel
  title       Json
  raisedAt    DateTime   @map("raised_at") @db.Timestamptz(3)
  seenAt      DateTime?  @map("seen_at") @db.Timestamptz(3)
  closedAt    DateTime?  @map("closed_at") @db.Timestamptz(3)
  retractedAt DateTime?  @map("retracted_at") @db.Timestamptz(3)

  alert Alert @relation(fields: [alertId], references: [id])

  @@map("alert_occurrences")
}
