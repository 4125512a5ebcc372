// The SQL files in migrations/ define the database. These models describe it to Prisma Client,
// one file an area, and src/database/schema.test.ts checks that the two agree.

generator client {
  provider     = "prisma-client"
  output       = "../src/generated/prisma"
  moduleFormat = "esm"
}

datasource db {
  provider = "postgresql"
}
