import { createStore, type StoreApi } from "zustand/vanilla";
import type { ImportAnswers } from "@/core/portfolio/csv/importIssue";
import { FILE_SIZE_MESSAGE, MAX_FILE_BYTES } from "@/core/portfolio/csv/readTable";
import { formatCount } from "@/core/portfolio/formatFigures";
import { countLots } from "@/core/portfolio/holding";
import { type ParsedHoldings, parseHoldingsCsv } from "@/core/portfolio/parseHoldingsCsv";
import type { ImportPlan } from "@/core/portfolio/planImport";
import type { PickedFile } from "@/services/fileService";
import type { Runtime } from "../runtime";
import { createImportPlanner } from "./createImportPlanner";
import { createLots } from "./lotActions";

export interface ImportState {
  status: "idle" | "loading" | "ready" | "fileError" | "lookupFailed";
  fileName: string;
  fileError: string;
  answers: ImportAnswers;
  /** While an answer is being applied, the plan from before it. */
  plan: ImportPlan | null;
}

/** One import, from choosing a file to saving it. Nothing is stored before `savePlan`. */
export interface ImportSession extends StoreApi<ImportState> {
  chooseFile(): Promise<void>;
  answerQuestions(answers: ImportAnswers): Promise<void>;
  updatePlan(): Promise<void>;
  /** Returns whether the lots were added. */
  savePlan(): boolean;
}

const IDLE_STATE: ImportState = {
  status: "idle",
  fileName: "",
  fileError: "",
  answers: {},
  plan: null,
};

export function countOpenQuestions({ plan, answers }: ImportState): number {
  return plan?.questions.filter(({ id }) => !answers[id]).length ?? 0;
}

export function createImportSession(runtime: Runtime): ImportSession {
  const { files, device } = runtime.services;
  const store = createStore(() => IDLE_STATE);
  let buildPlan = createImportPlanner(runtime);
  let fileText = "";
  let parsed: ParsedHoldings = { rows: [], errors: [], questions: [] };
  let latestUpdateId = 0;

  const refuseFile = (fileError: string): void =>
    store.setState({ status: "fileError", fileError });

  async function updatePlan(): Promise<void> {
    const updateId = ++latestUpdateId;
    store.setState({ status: "loading" });
    const plan = await buildPlan(parsed, store.getState().answers).catch(() => null);
    if (updateId !== latestUpdateId) return;
    const fileError = plan?.errors.find(({ line, questionId }) => line === 0 && !questionId);
    if (fileError) refuseFile(fileError.message);
    else store.setState(plan ? { status: "ready", plan } : { status: "lookupFailed" });
  }

  async function readFile(file: PickedFile): Promise<void> {
    latestUpdateId++;
    store.setState({ ...IDLE_STATE, status: "loading", fileName: file.name });
    if (file.sizeBytes > MAX_FILE_BYTES) return refuseFile(FILE_SIZE_MESSAGE);
    fileText = await file.readText();
    parsed = parseHoldingsCsv(fileText, device.locale);
    buildPlan = createImportPlanner(runtime);
    await updatePlan();
  }

  return {
    ...store,
    updatePlan,

    async chooseFile() {
      try {
        const file = await files.pickFile();
        if (file) await readFile(file);
      } catch {
        refuseFile("The file could not be read. Save it as CSV UTF-8 and choose it again.");
      }
    },

    answerQuestions(newAnswers) {
      const answers = { ...store.getState().answers, ...newAnswers };
      store.setState({ answers });
      if (parsed.questions.some(({ id }) => id in newAnswers)) {
        parsed = parseHoldingsCsv(fileText, device.locale, answers);
      }
      return updatePlan();
    },

    savePlan() {
      const state = store.getState();
      if (state.status !== "ready" || !state.plan || countOpenQuestions(state) > 0) return false;
      if (!createLots(runtime, state.plan.additions)) return false;
      store.setState(IDLE_STATE);
      const lotCount = formatCount(countLots(state.plan.additions), "lot", device.locale);
      runtime.stores.toast.showToast({ text: `${lotCount} imported`, tone: "success" });
      return true;
    },
  };
}
