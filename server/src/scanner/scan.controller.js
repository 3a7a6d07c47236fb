import { Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ForOwner } from '../access/marks';
import { ScannerService } from './scanner.service';

@Controller('scan')
@Dependencies(ScannerService)
export class ScanController {
  constructor(scanner) {
    this.scanner = scanner;
  }

  @Get()
  @ForOwner()
  status() {
    return this.scanner.status();
  }

  @Post()
  @HttpCode(200)
  @ForOwner()
  scanAll() {
    return this.scanner.scanAll();
  }
}
