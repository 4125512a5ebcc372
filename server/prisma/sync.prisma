/// The stored result of a pushed operation, returned again when the phone replays it.
model OperationResult {
  patientId      String   @map("patient_id") @db.Uuid
  id             String   @db.Uuid
  /// Null when the operation was applied.
  rejectionCode  String?  @map("rejection_code")
  rejectionField String?  @map("rejection_field")

  @@id([patientId, id])
  @@map("operation_results")
}

model ContentVersion {
  centreId       String   @map("centre_id") @db.Uuid
  kind           String
  key            String
  version        Int
  /// The centre's `contentVersion` when the row last changed.
  contentVersion Int      @map("content_version")
  body           Json
  publishedAt    DateTime @map("published_at") @db.Timestamptz(3)
  /// Null for starter content.
  publishedById  String?  @map("published_by_id") @db.Uuid
  isWithdrawn    Boolean  @default(false) @map("is_withdrawn")

  @@id([centreId, kind, key, version])
  @@map("content_versions")
}

model ContentDraft {
  centreId  String   @map("centre_id") @db.Uuid
  kind      String
  key       String
  body      Json
  updatedAt DateTime @map("updated_at") @db.Timestamptz(3)

  @@id([centreId, kind, key])
  @@map("content_drafts")
}
