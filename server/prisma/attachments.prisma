enum AttachmentKind {
  image
  video
  pdf

  @@map("attachment_kind")
}

enum AttachmentParentType {
  symptomReport
  message

  @@map("attachment_parent_type")
}

model Attachment {
  id         String               @id @db.Uuid
  patientId  String               @map("patient_id") @db.Uuid
  version    Int
  parentType AttachmentParentType @map("parent_type")
  parentId   String               @map("parent_id") @db.Uuid
  kind       AttachmentKind
  mimeType   String               @map("mime_type")
  fileName   String               @map("file_name")
  sizeBytes  Int                  @map("size_bytes")
  createdAt  DateTime             @map("created_at") @db.Timestamptz(3)

  @@map("attachments")
}

/// A drug photograph or a leaflet.
model CentreFile {
  id        String         @id @db.Uuid
  centreId  String         @map("centre_id") @db.Uuid
  kind      AttachmentKind
  mimeType  String         @map("mime_type")
  fileName  String         @map("file_name")
  sizeBytes Int            @map("size_bytes")
  createdAt DateTime       @map("created_at") @db.Timestamptz(3)

  @@map("centre_files")
}
