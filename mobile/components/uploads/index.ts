export * from "./FinishedHeader";
export * from "./ReportStatus";
export * from "./ShareButton";
export * from "./UnsentNotice";
export * from "./UploadStatus";
