enum CodeKind {
  access
  invitation
  recovery

  @@map("code_kind")
}

enum ClientType {
  phone
  web

  @@map("client_type")
}

model User {
  id                  String    @id @default(uuid()) @db.Uuid
  email               String    @unique
  passwordHash        String    @map("password_hash")
  encryptedTotpSecret String?   @map("encrypted_totp_secret")
  totpEnabledAt       DateTime? @map("totp_enabled_at") @db.Timestamptz(3)
  /// The last accepted 30-second step, so that no authenticator code works twice.
  totpLastStep        Int       @default(0) @map("totp_last_step")
  backupCodeHashes    String[]  @default([]) @map("backup_code_hashes")
  createdAt           DateTime  @map("created_at") @db.Timestamptz(3)

  patient      Patient?
  professional Professional?
  sessions     Session[]

  @@map("users")
}

/// One signed-in device. Revoking it deletes the row.
model Session {
  id         String     @id @default(uuid()) @db.Uuid
  userId     String     @map("user_id") @db.Uuid
  client     ClientType
  deviceName String     @map("device_name")
  /// The number of the newest refresh token.
  generation Int        @default(0)
  createdAt  DateTime   @map("created_at") @db.Timestamptz(3)
  lastUsedAt DateTime   @map("last_used_at") @db.Timestamptz(3)
  expiresAt  DateTime   @map("expires_at") @db.Timestamptz(3)
  /// From then on a web session needs the password again. Null for a phone.
  locksAt    DateTime?  @map("locks_at") @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@map("sessions")
}

/// A single-use code for exactly one patient or one professional.
model Code {
  id             String    @id @default(uuid()) @db.Uuid
  /// Orders codes issued at the same instant.
  sequence       Int       @default(autoincrement())
  kind           CodeKind
  codeHash       String    @unique @map("code_hash")
  patientId      String?   @map("patient_id") @db.Uuid
  professionalId String?   @map("professional_id") @db.Uuid
  /// The professional who issued a recovery code; null for the other kinds.
  issuerId       String?   @map("issuer_id") @db.Uuid
  issuedAt       DateTime  @map("issued_at") @db.Timestamptz(3)
  expiresAt      DateTime  @map("expires_at") @db.Timestamptz(3)
  usedAt         DateTime? @map("used_at") @db.Timestamptz(3)
  revokedAt      DateTime? @map("revoked_at") @db.Timestamptz(3)

  patient      Patient?      @relation(fields: [patientId], references: [id])
  professional Professional? @relation(fields: [professionalId], references: [id])

  @@map("codes")
}
