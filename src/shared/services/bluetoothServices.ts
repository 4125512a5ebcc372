export interface BluetoothServices {}
