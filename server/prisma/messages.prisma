model Message {
  id            String    @id @db.Uuid
  patientId     String    @map("patient_id") @db.Uuid
  version       Int
  sequence      Int
  senderUserId  String    @map("sender_user_id") @db.Uuid
  senderName    String    @map("sender_name")
  senderRole    String    @map("sender_role")
  body          String
  attachmentIds String[]  @map("attachment_ids") @db.Uuid
  sentAt        DateTime  @map("sent_at") @db.Timestamptz(3)
  receivedAt    DateTime  @map("received_at") @db.Timestamptz(3)
  readAt        DateTime? @map("read_at") @db.Timestamptz(3)

  @@unique([patientId, sequence])
  @@map("messages")
}
