enum Language {
  en
  es

  @@map("language")
}

enum ProfessionalRole {
  pharmacist
  physician
  nurse

  @@map("professional_role")
}

enum PatientStatus {
  active
  paused
  discharged

  @@map("patient_status")
}

model Centre {
  id                    String     @id @default(uuid()) @db.Uuid
  name                  String
  timeZone              String     @map("time_zone")
  languages             Language[]
  teamHours             Json       @map("team_hours")
  urgentPhone           String     @default("") @map("urgent_phone")
  emergencyPhone        String     @default("") @map("emergency_phone")
  emergencyInstructions Json       @map("emergency_instructions")
  redAlertDueMinutes    Int        @default(30) @map("red_alert_due_minutes")
  amberAlertDueMinutes  Int        @default(1440) @map("amber_alert_due_minutes")
  isTotpRequired        Boolean    @default(false) @map("is_totp_required")
  consentVersion        Int        @default(0) @map("consent_version")
  /// Incremented by every change that phones must receive: content, details and consent terms.
  contentVersion        Int        @default(1) @map("content_version")
  contentApprovedAt     DateTime?  @map("content_approved_at") @db.Timestamptz(3)
  contentApprovedBy     String?    @map("content_approved_by")
  syncEpoch             String     @default(uuid()) @map("sync_epoch") @db.Uuid
  createdAt             DateTime   @map("created_at") @db.Timestamptz(3)

  consentTerms  ConsentTerms[]
  professionals Professional[]
  patients      Patient[]

  @@map("centres")
}

model ConsentTerms {
  centreId    String   @map("centre_id") @db.Uuid
  version     Int
  text        Json
  publishedAt DateTime @map("published_at") @db.Timestamptz(3)

  centre Centre @relation(fields: [centreId], references: [id])

  @@id([centreId, version])
  @@map("consent_terms")
}

model Professional {
  id              String           @id @default(uuid()) @db.Uuid
  /// Null until the invitation is accepted.
  userId          String?          @unique @map("user_id") @db.Uuid
  centreId        String           @map("centre_id") @db.Uuid
  name            String
  role            ProfessionalRole
  isAdministrator Boolean          @default(false) @map("is_administrator")
  deactivatedAt   DateTime?        @map("deactivated_at") @db.Timestamptz(3)
  createdAt       DateTime         @map("created_at") @db.Timestamptz(3)

  user           User?      @relation(fields: [userId], references: [id])
  centre         Centre     @relation(fields: [centreId], references: [id])
  careLinks      CareLink[]
  codes          Code[]
  cover          Cover?     @relation("absent")
  providedCovers Cover[]    @relation("successor")
  auditEntries   AuditEntry[]
  assignedAlerts Alert[]    @relation("assignee")
  closedAlerts   Alert[]    @relation("closedBy")

  @@map("professionals")
}

model Patient {
  id                  String        @id @default(uuid()) @db.Uuid
  /// Null until activation.
  userId              String?       @unique @map("user_id") @db.Uuid
  centreId            String        @map("centre_id") @db.Uuid
  name                String
  recordNumber        String        @map("record_number")
  /// `normalizeSearchText` of the name followed by the record number.
  searchText          String        @map("search_text")
  birthDate           DateTime      @map("birth_date") @db.Date
  phone               String        @default("")
  diagnosis           String        @default("")
  allergies           String        @default("")
  language            Language
  timeZone            String        @map("time_zone")
  status              PatientStatus @default(active)
  statusReason        String?       @map("status_reason")
  cardiacGroup        Boolean       @default(false) @map("cardiac_group")
  cardiacGroupLeftAt  DateTime?     @map("cardiac_group_left_at") @db.Timestamptz(3)
  consentAt           DateTime?     @map("consent_at") @db.Timestamptz(3)
  consentVersion      Int?          @map("consent_version")
  deletionRequestedAt DateTime?     @map("deletion_requested_at") @db.Timestamptz(3)
  /// The sync counter. Only `writePatientData` and `commitIfUnchanged` increment it.
  version             Int           @default(1)
  lastSyncAt          DateTime?     @map("last_sync_at") @db.Timestamptz(3)
  createdAt           DateTime      @map("created_at") @db.Timestamptz(3)

  user         User?        @relation(fields: [userId], references: [id])
  centre       Centre       @relation(fields: [centreId], references: [id])
  careLinks    CareLink[]
  codes        Code[]
  alerts       Alert[]
  auditEntries AuditEntry[]

  @@map("patients")
}

/// Ending a link deletes its row; the audit log keeps the history.
model CareLink {
  patientId      String   @map("patient_id") @db.Uuid
  professionalId String   @map("professional_id") @db.Uuid
  grantedAt      DateTime @map("granted_at") @db.Timestamptz(3)
  /// True for a link that exists only because of a Cover.
  isTemporary    Boolean  @default(false) @map("is_temporary")

  patient      Patient      @relation(fields: [patientId], references: [id])
  professional Professional @relation(fields: [professionalId], references: [id])

  @@id([patientId, professionalId])
  @@map("care_links")
}

/// The successor has an absent professional's patients. Ending the cover deletes its row.
model Cover {
  professionalId String   @id @map("professional_id") @db.Uuid
  successorId    String   @map("successor_id") @db.Uuid
  /// The last covered day, in the centre's time zone.
  endDate        DateTime @map("end_date") @db.Date
  /// The alerts that were reassigned to the successor.
  alertIds       String[] @map("alert_ids") @db.Uuid

  professional Professional @relation("absent", fields: [professionalId], references: [id])
  successor    Professional @relation("successor", fields: [successorId], references: [id])

  @@map("covers")
}

model AuditEntry {
  id             BigInt   @id @default(autoincrement())
  centreId       String   @map("centre_id") @db.Uuid
  professionalId String   @map("professional_id") @db.Uuid
  /// Null for an action on no single patient, and after the patient's erasure.
  patientId      String?  @map("patient_id") @db.Uuid
  /// The route's operationId or the socket event's name.
  action         String
  isWrite        Boolean  @map("is_write")
  /// The professional id or content key that the action addressed.
  subject        String?
  createdAt      DateTime @map("created_at") @db.Timestamptz(3)

  professional Professional @relation(fields: [professionalId], references: [id])
  patient      Patient?     @relation(fields: [patientId], references: [id])

  @@map("audit_entries")
}
